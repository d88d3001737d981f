import { getBackoffDelayMs } from '../domain/backoff';
import type { CoreServices, Socket } from '../services/core';

const TOKEN_REFUSED_CLOSE_CODE = 4401;

interface OrderEventsOptions {
  services: Pick<CoreServices, 'config' | 'openSocket'>;
  orderId: string;
  token: string;
  /** Also called on each (re)subscription, since changes before it were missed. */
  onChange(): void;
}

/** Listens for changes to an order, reconnecting with backoff. Returns the stop function. */
export function subscribeToOrderEvents({
  services,
  orderId,
  token,
  onChange,
}: OrderEventsOptions): () => void {
  const url = `${services.config.apiUrl.replace(/^http/, 'ws')}/orders/${orderId}/events`;
  let socket: Socket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function openConnection(): void {
    socket = services.openSocket(url, {
      // The token travels in a message, because URLs end up in proxy logs.
      onOpen: () => socket.send(JSON.stringify({ token })),
      onMessage() {
        failureCount = 0;
        onChange();
      },
      onClose(code) {
        if (code === TOKEN_REFUSED_CLOSE_CODE) {
          // The refetch gets a 401, which signs the app out.
          onChange();
        } else if (!isStopped) {
          failureCount += 1;
          reconnectTimer = setTimeout(openConnection, getBackoffDelayMs(failureCount));
        }
      },
    });
  }

  openConnection();
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    socket.close();
  };
}
