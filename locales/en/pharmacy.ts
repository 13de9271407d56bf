export const pharmacy = {};

export const pharmacyErrors = {
  no_pharmacy_available: 'No pharmacy near this address is open right now. Try later or choose another address.',
  prescription_request_closed: 'This request is no longer open.',
  prescription_offer_closed: 'This offer has ended or changed. Go back to see the latest offers.',
  empty_offer: 'Add at least one medicine that you have, or decline the request.',
};
