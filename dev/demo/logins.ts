export const DEMO_PASSWORD = 'putlog-demo';

export const DEMO_MANAGER = {
  name: 'Demo Manager',
  email: 'demo.manager@example.com',
  jobTitle: 'Contracts manager',
};

export const DEMO_INSPECTOR = {
  name: 'Demo Inspector',
  email: 'demo.inspector@example.com',
  jobTitle: 'Advanced scaffold inspector',
};

export const DEMO_LOGINS = [DEMO_MANAGER, DEMO_INSPECTOR];

/** The strings that no release bundle may contain. */
export const DEMO_CREDENTIALS = [DEMO_PASSWORD, ...DEMO_LOGINS.map(({ email }) => email)];
