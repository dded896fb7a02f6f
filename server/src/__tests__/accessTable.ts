/**
 * Each request names a resource of `member`, or of `coach` for plans and groups. The group is
 * closed, and `member` wrote its content. `formerCoach` was her coach when the resource was
 * created. A route without a resource acts on the caller's own data. A route with input also needs
 * a factory in `validRequests/`.
 *
 * - 409 from `DELETE /account`: the coach still has a client.
 * - 200 from `DELETE /plans/:planId` or `DELETE …/membership` deletes only the caller's own row.
 * - 400 from `POST /devices/:provider/link`: the ticket belongs to `member`.
 * - A report names content by `coach`, because an author cannot report her own.
 * - The console's files exist only after a build.
 */
const ROUTE_TABLE = `
operation                                                 anonymous  admin    otherCoach  formerCoach  otherMember  watch    coach    member
GET /health                                               200        200      200         200          200          200      200      200
GET /operator                                             200        200      200         200          200          200      200      200
GET /privacy-policy                                       302        302      302         302          302          302      302      302
GET /openapi.json                                         200        200      200         200          200          200      200      200

POST /auth/signup                                         200        200      200         200          200          200      200      200
POST /auth/login                                          200        200      200         200          200          200      200      200
POST /auth/refresh                                        200        200      200         200          200          200      200      200
POST /auth/link/request                                   200        200      200         200          200          200      200      200
GET /auth/link                                            200        200      200         200          200          200      200      200
POST /auth/link/verify                                    200        200      200         200          200          200      200      200
POST /auth/logout                                         401        200      200         200          200          403      200      200
GET /me                                                   401        200      200         200          200          403      200      200
PATCH /me                                                 401        200      200         200          200          403      200      200
PUT /me/password                                          401        200      200         200          200          403      200      200
GET /account/export                                       401        403      403         403          200          403      403      200
DELETE /account                                           401        403      200         200          200          403      409      200
GET /account/delete                                       200        200      200         200          200          200      200      200
POST /account/delete                                      200        200      200         200          200          200      200      200
GET /account/delete/confirm                               200        200      200         200          200          200      200      200
POST /account/delete/confirm                              200        200      200         200          200          200      200      200

POST /sync/push                                           401        403      403         403          200          200      403      200
GET /sync/pull                                            401        403      403         403          200          403      403      200
GET /members/:memberId/records                            401        403      404         404          404          403      200      200
PATCH /members/:memberId/records                          401        403      404         404          403          403      200      403
GET /clients                                              401        403      200         200          403          403      200      403
GET /clients/:memberId                                    401        403      404         404          403          403      200      403
GET /clients/:memberId/workout-log                        401        403      404         404          403          403      200      403
PUT /clients/:memberId/check-in-read                      401        403      404         404          403          403      200      403
PUT /clients/:memberId/pain-report-read                   401        403      404         404          403          403      200      403

POST /media                                               401        403      200         200          200          403      200      200
GET /media/:path                                          401        404      404         404          404          403      200      200
GET /media/:path/:variant                                 200        200      200         200          200          200      200      200
PUT /progress-photos/:photoId/sharing                     401        403      403         403          404          403      403      200
GET /foods                                                401        403      200         200          200          403      200      200
GET /foods/:foodId                                        401        403      200         200          200          403      200      200
GET /exercises                                            401        200      200         200          200          403      200      200
GET /exercise-files/:source/:contentHash/:fileName        200        200      200         200          200          200      200      200

GET /plans                                                401        403      200         200          403          403      200      403
GET /plans/:planId                                        401        403      404         200          403          403      200      403
PUT /plans/:planId                                        401        403      404         200          403          403      200      403
DELETE /plans/:planId                                     401        403      200         200          403          403      200      403
POST /plans/:planId/copies                                401        403      404         200          403          403      200      403
POST /plans/:planId/assignments                           401        403      404         404          403          403      200      403
POST /members/:memberId/assignments/:assignmentId/cancel  401        403      404         404          403          403      200      403
PUT /members/:memberId/workouts/:workoutId                401        403      404         404          403          403      200      403

GET /open-chat/:role                                      200        200      200         200          200          200      200      200
GET /threads                                              401        403      200         200          200          403      200      200
GET /threads/:threadId/messages                           401        403      404         404          404          403      200      200
GET /threads/:threadId/workouts/:workoutLogId             401        403      404         404          404          403      200      200

GET /groups                                               401        403      200         200          200          403      200      200
POST /groups                                              401        403      200         200          403          403      200      403
PUT /groups/:groupId/membership                           401        403      404         200          404          403      200      200
DELETE /groups/:groupId/membership                        401        403      200         200          200          403      200      200
GET /groups/:groupId/members                              401        403      404         200          403          403      200      403
PUT /groups/:groupId/members/:memberId                    401        403      404         404          403          403      200      403
DELETE /groups/:groupId/members/:memberId                 401        403      404         200          403          403      200      403
GET /groups/:groupId/posts                                401        403      404         200          404          403      200      200
POST /groups/:groupId/posts                               401        403      404         200          404          403      200      200
GET /posts/:postId                                        401        403      404         200          404          403      200      200
DELETE /posts/:postId                                     401        403      404         404          404          403      404      200
POST /posts/:postId/reports                               401        403      403         403          404          403      403      200
PUT /posts/:postId/review                                 401        403      404         200          403          403      200      403
GET /posts/:postId/comments                               401        403      404         200          404          403      200      200
POST /posts/:postId/comments                              401        403      404         200          404          403      200      200
DELETE /comments/:commentId                               401        403      404         404          404          403      404      200
POST /comments/:commentId/reports                         401        403      403         403          404          403      403      200
PUT /comments/:commentId/review                           401        403      404         200          403          403      200      403
GET /moderation                                           401        403      200         200          403          403      200      403
POST /coach-reports                                       401        403      403         403          200          403      403      200
GET /blocks                                               401        403      403         403          200          403      403      200
PUT /blocks/:memberId                                     401        403      403         403          200          403      403      200
DELETE /blocks/:memberId                                  401        403      403         403          200          403      403      200

GET /devices/providers                                    401        403      403         403          200          403      403      200
POST /devices/sync                                        401        403      403         403          200          403      403      200
POST /devices/:provider/authorization                     401        403      403         403          200          403      403      200
GET /devices/:provider/callback                           302        302      302         302          302          302      302      302
POST /devices/:provider/link                              401        403      403         403          400          403      403      200
DELETE /devices/:provider/link                            401        403      403         403          200          403      403      200
POST /devices/:provider/sync                              401        403      403         403          200          403      403      200
POST /auth/device/code                                    200        200      200         200          200          200      200      200
POST /auth/device/approve                                 401        403      403         403          200          403      403      200
POST /auth/device/token                                   200        200      200         200          200          200      200      200
GET /watch/today                                          401        403      403         403          200          200      403      200
GET /watches                                              401        403      403         403          200          403      403      200
DELETE /watches/:watchId                                  401        403      403         403          404          403      403      200

GET /console                                              200|404    200|404  200|404     200|404      200|404      200|404  200|404  200|404
GET /console/*                                            200|404    200|404  200|404     200|404      200|404      200|404  200|404  200|404
GET /console/assets/:fileName                             200|404    200|404  200|404     200|404      200|404      200|404  200|404  200|404
GET /admin/summary                                        401        200      403         403          403          403      403      403
GET /admin/members                                        401        200      403         403          403          403      403      403
PUT /admin/members/:memberId/coach                        401        200      403         403          403          403      403      403
PUT /admin/members/:memberId/suspension                   401        200      403         403          403          403      403      403
GET /admin/coaches                                        401        200      403         403          403          403      403      403
POST /admin/coaches                                       401        200      403         403          403          403      403      403
POST /admin/coaches/:coachId/invitations                  401        200      403         403          403          403      403      403
POST /admin/coaches/:coachId/client-transfers             401        200      403         403          403          403      403      403
PUT /admin/coaches/:coachId/activation                    401        200      403         403          403          403      403      403
POST /admin/exercises                                     401        200      403         403          403          403      403      403
PATCH /admin/exercises/:exerciseId                        401        200      403         403          403          403      403      403
POST /admin/exercise-files/video                          401        200      403         403          403          403      403      403
POST /admin/exercise-files/thumbnail                      401        200      403         403          403          403      403      403
GET /admin/groups                                         401        200      403         403          403          403      403      403
POST /admin/groups                                        401        200      403         403          403          403      403      403
PUT /admin/groups/:groupId                                401        200      403         403          403          403      403      403
DELETE /admin/groups/:groupId                             401        200      403         403          403          403      403      403
GET /admin/coach-reports                                  401        200      403         403          403          403      403      403
PUT /admin/coach-reports/:reportId/resolution             401        200      403         403          403          403      403      403
`;

/** `unauthorized` and `forbidden` come from the handshake. */
const EVENT_TABLE = `
operation          anonymous     admin      otherCoach  formerCoach  otherMember  watch      coach  member
message:send       unauthorized  not_found  not_found   not_found    not_found    forbidden  ok     ok
message:delivered  unauthorized  not_found  not_found   not_found    not_found    forbidden  ok     ok
message:read       unauthorized  not_found  not_found   not_found    not_found    forbidden  ok     ok
thread:join        unauthorized  not_found  not_found   not_found    not_found    forbidden  ok     ok
`;

/** Returns the cells by operation and caller name. Two or more spaces separate columns. */
function parseTable(table: string): Record<string, Record<string, string>> {
  const [[, ...callerNames], ...rows] = table
    .split('\n')
    .filter(Boolean)
    .map((line) => line.split(/ {2,}/));
  return Object.fromEntries(
    rows.map(([operation, ...cells]) => [
      operation,
      Object.fromEntries(callerNames.map((name, index) => [name, cells[index]])),
    ]),
  );
}

export const ROUTE_ACCESS = parseTable(ROUTE_TABLE);
export const EVENT_ACCESS = parseTable(EVENT_TABLE);
