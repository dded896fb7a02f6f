/** Returns a request factory that adds `parts` to the request of `createRequest`. */
export function extendRequest(createRequest, parts) {
  return async (scenario) => ({ ...(await createRequest(scenario)), ...parts });
}
