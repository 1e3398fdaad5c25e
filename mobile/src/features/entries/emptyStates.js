export const RING_NOT_FOUND = { icon: 'magnify', title: 'No ring matches' };

export const nothingToEnrol = (navigation) => ({
  icon: 'bird',
  title: 'No birds to enrol',
  message: 'A bird must be in your loft before it can race.',
  action: { title: 'Add a bird', onPress: () => navigation.navigate('BirdForm') },
});
