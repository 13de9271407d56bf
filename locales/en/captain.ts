export const captain = {};

export const captainErrors = {
  job_offer_closed: 'This offer is no longer available.',
  captain_has_active_job: 'Finish or release your job before going offline.',
};
