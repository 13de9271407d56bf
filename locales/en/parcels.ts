export const parcels = {
  title: 'Parcel',
  introTitle: 'Door to door',
  introMessage: 'A captain collects it and takes it straight there. Follow it live.',
  roles: { sender: 'I’m sending', receiver: 'I’m receiving' },
  pickup: { title: 'From', location: 'Pickup address', contactName: 'Sender’s name', contactPhone: 'Sender’s mobile' },
  dropoff: {
    title: 'To',
    location: 'Drop-off address',
    contactName: 'Receiver’s name',
    contactPhone: 'Receiver’s mobile',
  },
  savedAddresses: 'My addresses',
  locationMissing: 'Choose the spot on the map, or one of your addresses.',
  ownStopHint: 'If you pay cash, the captain collects it here.',
  otherStopHint: 'We’ll text them when the captain has the parcel.',
  detailsTitle: 'The parcel',
  size: 'Size',
  sizes: { S: 'Small', M: 'Medium', L: 'Large' },
  sizeHints: {
    S: 'Papers, keys or anything that fits in one hand.',
    M: 'A shoebox or a bag of clothes.',
    L: 'A carton or a small suitcase.',
  },
  weight: 'Weight',
  weightHint: 'Parcels can weigh up to 20 kg.',
  kilograms: 'kg',
  description: 'What’s inside?',
  descriptionPlaceholder: 'For example: books',
};

export const parcelsErrors = {};
