import type { ErrorBody, ErrorCode } from '../../src/api/errors';
import type { Order } from '../../src/domain/order';

interface RouteRequest {
  request: Request;
  /** The order that the bearer token belongs to. Mutate it to change the fake's state. */
  order: Order;
  /** The path pattern's capture groups. */
  parameters: string[];
}

/** An authenticated route of the fake API. */
export interface Route {
  method: string;
  path: RegExp;
  handle(routeRequest: RouteRequest): Response | Promise<Response>;
}

/** Pass the generated schema's type as `Body`. */
export function createJsonResponse<Body>(body: NoInfer<Body>, status = 200): Response {
  return Response.json(body, { status });
}

export function createErrorResponse(
  status: number,
  error: ErrorCode,
  fields: Partial<ErrorBody> = {}
): Response {
  return createJsonResponse<ErrorBody>({ error, message: error, ...fields }, status);
}
