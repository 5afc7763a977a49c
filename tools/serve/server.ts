import { once } from 'node:events'
import { type IncomingMessage, STATUS_CODES, type Server, type ServerResponse, createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import serveStatic from 'serve-static'

export const HOST = '127.0.0.1'

const FOUND = 302
const NOT_FOUND = 404
const SERVER_ERROR = 500

/** Version 1.0.0 kept the route in the path, as in /hsk/1/2. A file's name has a dot, and a route has none. */
const FORMER_ADDRESS = /^\/([\w%-]+(?:\/[\w%-]+)*)\/?(?:\?|$)/

const answerWithoutFile = ({ url = '' }: IncomingMessage, response: ServerResponse, status: number): void => {
  const route = status === NOT_FOUND ? FORMER_ADDRESS.exec(url)?.[1] : undefined
  if (response.headersSent) {
    response.destroy()
  } else if (route) {
    response.writeHead(FOUND, { Location: `/?at=${route}` }).end()
  } else {
    response.writeHead(status, { 'Content-Type': 'text/plain' }).end(STATUS_CODES[status])
  }
}

export const originOf = (server: Server): string => `http://${HOST}:${(server.address() as AddressInfo).port}`

/** Serves a built app's files, and leads an address of version 1.0.0 to its screen. */
export const serve = async (folder: string, port: number): Promise<Server> => {
  const sendFile = serveStatic(folder, { fallthrough: false, redirect: false })
  const server = createServer((request, response) =>
    sendFile(request, response, error => answerWithoutFile(request, response, error?.status ?? SERVER_ERROR)),
  ).listen(port, HOST)
  await once(server, 'listening')
  return server
}
