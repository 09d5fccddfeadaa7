import { getErrorMessage } from './errorMessage';

const FIELD_BY_ERROR_CODE = {
  link_in_name: 'name',
  not_mobile_number: 'phone',
  duplicate_contact: 'phone',
};

/**
 * Returns the text of a failed account request under the field that it concerns, or else under
 * `form`. Only the server can classify a number: the app's phone metadata has no Indian line types.
 *
 * @returns {{name?: string, phone?: string, form?: string}}
 */
export function getAccountErrors(error) {
  return error ? { [FIELD_BY_ERROR_CODE[error.code] ?? 'form']: getErrorMessage(error) } : {};
}
