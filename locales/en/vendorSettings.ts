export const vendorSettings = {};

export const vendorSettingsErrors = {
  owner_required: 'Only the owner can do that.',
  already_staff: 'This number is already on your team.',
  staff_limit_reached: 'A team can have up to {{limit}} people.',
  owner_not_removable: 'The owner can’t be removed from the team.',
};
