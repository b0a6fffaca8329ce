/** Resolves with the response's `status`, and its body as the Buffer `content`. */
export const downloadFile = async (server, user, path) => {
  const response = await fetch(server.url + path, {
    headers: { authorization: `Bearer ${user.token}` },
  });
  return {
    status: response.status,
    content: Buffer.from(await response.arrayBuffer()),
  };
};
