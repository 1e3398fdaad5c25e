// A closed page is never woken.
export const onBackgroundWake = () => {};
