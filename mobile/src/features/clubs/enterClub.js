/** Opens a club just joined, with Home behind it rather than the screens that led in. */
export const enterClub = (navigation, club) =>
  navigation.reset({
    index: 1,
    routes: [{ name: 'Main' }, { name: 'Club', params: { clubId: club.id } }],
  });
