export const moderation = {
  open: 'Report or block',
  report: 'Report',
  reportHint: 'The Sabat team reviews it. The author isn’t told who reported.',
  reasons: {
    scam: 'Scam or fraud',
    offensive: 'Offensive content',
    prohibited: 'Illegal or prohibited',
    misleading: 'Misleading information',
    other: 'Something else',
  },
  note: 'Anything to add? (optional)',
  chooseReason: 'Choose a reason',
  sendReport: 'Send report',
  reported: 'Thanks. We’ll review your report.',
  block: 'Block',
  blockName: 'Block {{name}}',
  blockHint: 'You won’t see their listings or comments, and neither of you can message the other.',
  blocked: 'Blocked',
  unblock: 'Unblock',
  blockedPeople: 'Blocked people',
  emptyTitle: 'You haven’t blocked anyone',
  emptyMessage: 'You can block someone from their listing, their comment or your conversation.',
};

export const moderationErrors = {
  own_content: 'You can’t block yourself.',
};
