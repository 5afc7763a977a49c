import { once } from 'node:events'
import { type Server, createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import sirv from 'sirv'

export const HOST = '127.0.0.1'

export const originOf = (server: Server): string => `http://${HOST}:${(server.address() as AddressInfo).port}`

/** Serves a built app. A screen's address gets index.html, and a missing file a 404. */
export const serve = async (folder: string, port: number): Promise<Server> => {
  const server = createServer(sirv(folder, { single: true, etag: true, dev: true })).listen(port, HOST)
  await once(server, 'listening')
  return server
}
