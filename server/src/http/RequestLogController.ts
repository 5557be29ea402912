import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** Writes one line per request instead of Fastify's two. */
export class RequestLogController extends LogController {
  override incomingRequest(request: FastifyRequest): void {
    request.log.debug({ req: request }, 'request received');
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    request.log[error ? 'error' : 'info'](
      {
        req: request,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
        err: error ?? undefined,
      },
      'request completed',
    );
  }
}
