export const vendorSettings = {};

export const vendorSettingsErrors = {
  owner_required: 'صاحب النشاط بس اللي يقدر يعمل ده.',
  already_staff: 'الرقم ده موجود في فريقك.',
  staff_limit_reached: 'الفريق آخره {{limit}} فرد.',
  owner_not_removable: 'مينفعش تشيل صاحب النشاط من الفريق.',
};
