/** A `get` for the functions of api/, which answers with these bodies in turn. */
export function answering(...bodies) {
  const get = jest.fn();
  for (const body of bodies) {
    if (body instanceof Error) {
      get.mockRejectedValueOnce(body);
    } else {
      get.mockResolvedValueOnce({ body, clockLag: 0 });
    }
  }
  return get;
}
