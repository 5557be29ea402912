import { ApiError } from './ApiError';

/** Maps PostgreSQL constraint names to API errors. Any other violation is an internal error. */
const API_ERROR_ARGUMENTS_BY_CONSTRAINT: Record<string, ConstructorParameters<typeof ApiError>> = {
  users_email_unique: [
    'EMAIL_ALREADY_REGISTERED',
    'email belongs to an existing user',
    [{ path: 'email', message: 'This email address already has a Putlog account' }],
  ],
  scaffolds_reference_unique: [
    'DUPLICATE_REFERENCE',
    'ref belongs to another scaffold of this project',
    [
      {
        path: 'ref',
        message: 'This project has already used that reference. Dismantled scaffolds count too',
      },
    ],
  ],
  project_inspectors_user_fk: [
    'NOT_FOUND',
    'inspectorIds holds an id that is not a member of this company',
    [{ path: 'inspectorIds', message: 'Choose inspectors from your team' }],
  ],
};

export function translateConstraintViolation(constraint = ''): ApiError | null {
  const errorArguments = API_ERROR_ARGUMENTS_BY_CONSTRAINT[constraint];
  return errorArguments ? new ApiError(...errorArguments) : null;
}
