import type { Readable } from 'node:stream';
import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';

export function sendDownload(
  reply: FastifyReply,
  name: string,
  mediaType: string,
  content: Buffer | Readable | string,
): FastifyReply {
  return reply.type(mediaType).header('content-disposition', contentDisposition(name)).send(content);
}
