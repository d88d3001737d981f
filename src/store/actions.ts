import { createAction } from '@reduxjs/toolkit';

/** The order was removed from this device: every slice drops what it holds for it. */
export const orderRemoved = createAction<{ orderId: string }>('orderRemoved');
