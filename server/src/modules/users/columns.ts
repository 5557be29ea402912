import { users } from '../../database/schema/accounts';

export const MEMBER_COLUMNS = {
  id: users.id,
  name: users.name,
  email: users.email,
  phone: users.phone,
  jobTitle: users.jobTitle,
  role: users.role,
  active: users.active,
};

export const USER_COLUMNS = {
  ...MEMBER_COLUMNS,
  companyId: users.companyId,
  notificationPreferences: users.notificationPreferences,
};
