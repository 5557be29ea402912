import type { FailureCode } from '../../store';

/** Returns the `errorFields` that show a refused tag code on the field `fieldName`. */
export function getTagErrorFields<Name extends string>(
  fieldName: Name,
): Partial<Record<FailureCode, Name>> {
  return { TAG_NOT_FOUND: fieldName, TAG_ALREADY_LINKED: fieldName, TAG_RETIRED: fieldName };
}
