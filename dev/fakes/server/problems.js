/** Thrown by a route to answer with a problem document. */
export class Problem extends Error {
  /**
   * @param {number} status
   * @param {string} code
   * @param {Array<{field: string, code: string}>} [fieldErrors]
   */
  constructor(status, code, fieldErrors = []) {
    super(`fake server answered ${status} ${code}`);
    this.status = status;
    this.document = {
      title: code,
      status,
      code,
      detail: code,
      errors: fieldErrors.map(error => ({message: error.code, ...error})),
    };
  }
}

/** Returns the record with `id`, or answers 404. */
export const findRecord = (records, id) => {
  const record = records.find(candidate => candidate.id === id);
  if (!record) {
    throw new Problem(404, 'not_found');
  }
  return record;
};
