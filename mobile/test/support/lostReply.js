/** The next write to a path that matches reaches the server, and its reply never comes back. */
export const loseNextReply = (path) => {
  const { fetch } = globalThis;
  globalThis.fetch = async (request, ...rest) => {
    const reply = await fetch(request, ...rest);
    if (request.method === 'GET' || !path.test(request.url)) return reply;
    globalThis.fetch = fetch;
    throw new TypeError('Network request failed');
  };
};
