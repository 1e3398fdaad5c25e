export const FIRST_PAGE = 50;

/** A thunk that loads as much of a resource as is held, or its first page, and gives it. */
export const fetched = (resource, argument) => async (dispatch, getState) => {
  const held = resource.select(getState(), argument)?.items?.length ?? 0;
  await dispatch(resource.load(argument, { count: Math.max(held, FIRST_PAGE) }));
  return resource.select(getState(), argument);
};
