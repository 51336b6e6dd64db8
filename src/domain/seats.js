/** @type {(plan: import('@api/schema').Plan) => number} An open invite holds a seat. */
export const countUsedSeats = ({usage}) =>
  usage.activeStaffCount + usage.openInviteCount;

/** @type {(plan: import('@api/schema').Plan) => boolean} The server decides; this only saves a request. */
export const hasFreeSeat = plan => countUsedSeats(plan) < plan.limits.seatLimit;
