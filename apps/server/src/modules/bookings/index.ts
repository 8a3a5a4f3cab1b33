import { contract } from '@vigie/api';
import { route, type Module } from '../../infra/http/route';
import { createBooking } from './create-booking';
import { giveAddress } from './give-address';
import { disputePrice, enterPrice } from './negotiate';
import { plainMove } from './plain-move';
import { getBooking, listBookings } from './read-bookings';
import { acceptSlot, listOtherSlots, proposeSlot, refuseSlot } from './reschedule';
import { runDeadlines } from './run-deadlines';
import { withdrawFromContract } from './withdraw-from-contract';

export { settleDispute } from './settle-dispute';
export { lockBooking, type LockedBooking } from './lock-booking';
export { amend, announce, checkMove, move } from './move';
export { createBooking, enterPrice, getBooking, plainMove };

export const bookings: Module = {
  routes: [
    route(contract.createBooking, createBooking),
    route(contract.listBookings, listBookings),
    route(contract.getBooking, getBooking),
    route(contract.acceptBooking, plainMove('accept', 'specialist')),
    route(contract.declineBooking, plainMove('decline', 'specialist')),
    route(contract.withdrawFromJob, plainMove('withdraw', 'specialist')),
    route(contract.cancelBooking, plainMove('cancel', 'buyer')),
    route(contract.reportNoShow, plainMove('reportNoShow', 'buyer')),
    route(contract.walkAway, plainMove('walkAway', 'buyer')),
    route(contract.giveAddress, giveAddress),
    route(contract.listOtherSlots, listOtherSlots),
    route(contract.proposeSlot, proposeSlot),
    route(contract.acceptSlot, acceptSlot),
    route(contract.refuseSlot, refuseSlot),
    route(contract.withdrawFromContract, withdrawFromContract),
    route(contract.enterPrice, enterPrice),
    route(contract.disputePrice, disputePrice),
  ],
  jobs: [runDeadlines],
};
