export const captain = {};

export const captainErrors = {
  job_offer_closed: 'الطلب ده مبقاش متاح.',
  captain_has_active_job: 'خلّص الطلب اللي معاك أو سيبه قبل ما تقفل.',
};
