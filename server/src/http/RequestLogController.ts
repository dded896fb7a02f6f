import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';

/** Logs one line per request, where Fastify logs one on arrival and one on completion. */
export class RequestLogController extends LogController {
  override incomingRequest(request: FastifyRequest): void {
    request.log.debug({ req: request }, 'Request received');
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    { statusCode, elapsedTime }: FastifyReply,
  ): void {
    const fields = { req: request, statusCode, durationMs: Math.round(elapsedTime) };
    if (error) request.log.error({ ...fields, err: error }, 'Response failed');
    else request.log.info(fields, 'Request completed');
  }
}
