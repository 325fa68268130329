export const DISCLAIMER_TITLE = 'A guide, not a legal record';

export const DISCLAIMER_TEXT =
  'Hourhaul is for your own use. It is not a tachograph or a logging device, and you stay responsible for your hours. Only check it when you are parked.';

export const PRIVACY_TEXT =
  'Your log stays on this phone. Hourhaul has no account, no ads, no tracking and no location, and it makes no network calls. A file leaves the phone only when you share it.\n\nOn an iPhone, the phone’s own iCloud backup includes your log unless you turn that off for Hourhaul in iCloud settings.';
