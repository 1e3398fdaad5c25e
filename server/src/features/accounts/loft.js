/** The position in a row of `users` or `entries`, or null until the profile is saved. */
export const loftOf = ({ loftLat, loftLng }) =>
  loftLat === null ? null : { lat: loftLat, lng: loftLng };
