import { createHash } from 'node:crypto'
import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import { type IncomingMessage, type ServerResponse, createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { extname } from 'node:path'

import { HOST } from '../../tools/serve/server'

const TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.json': 'application/json',
  '.mp3': 'audio/mpeg',
  '.png': 'image/png',
  '.svg': 'image/svg+xml',
}

const digestOf = (contents: Buffer): string => createHash('sha256').update(contents).digest('base64')

export const built = (file: string): Buffer => readFileSync(`dist/${file}`)

/** The plainest host of `dist/`: it knows no routes and no ranges, and lets the browser cache nothing. */
export class StaticHost {
  /** The files that were sent whole, in order. */
  readonly sent: string[] = []

  /** Files that differ from the build. Null is one that is gone. */
  readonly changed = new Map<string, Buffer | null>()

  private readonly server = createServer((request, response) => this.answer(request, response))

  private folder = '/'

  private isDropped?: (file: string) => boolean

  port = 0

  get origin(): string {
    return `http://${HOST}:${this.port}`
  }

  get url(): string {
    return this.origin + this.folder
  }

  get clipsSent(): string[] {
    return this.sent.filter(file => file.endsWith('.mp3'))
  }

  async start(folder = this.folder): Promise<void> {
    this.folder = folder
    await once(this.server.listen(this.port, HOST), 'listening')
    this.port = (this.server.address() as AddressInfo).port
  }

  stop(): void {
    this.server.close().closeAllConnections()
  }

  /** From now on, drops the connection for each file that `when` accepts. */
  drop(when: (file: string) => boolean): void {
    this.isDropped = when
  }

  /** Publishes a version in which one file has changed, with the service worker that its build would have. */
  publish(file: string, contents: Buffer, newName = file): void {
    const worker = String(this.read('sw.js'))
      .replace(digestOf(this.read(file) as Buffer), digestOf(contents))
      .replace(`"${file}"`, `"${newName}"`)
    this.changed.set(file, null).set(newName, contents).set('sw.js', Buffer.from(worker))
  }

  private read(file: string): Buffer | null {
    try {
      return this.changed.has(file) ? (this.changed.get(file) ?? null) : built(file)
    } catch {
      return null
    }
  }

  private answer(request: IncomingMessage, response: ServerResponse): void {
    const { pathname } = new URL(request.url ?? '', this.origin)
    const file = pathname.slice(this.folder.length) || 'index.html'
    const contents = pathname.startsWith(this.folder) ? this.read(file) : null
    if (this.isDropped?.(file)) {
      response.destroy()
    } else if (contents) {
      this.sent.push(file)
      const type = TYPES[extname(file)] ?? 'application/octet-stream'
      response.writeHead(200, { 'Content-Type': type, 'Cache-Control': 'no-store' }).end(contents)
    } else {
      response.writeHead(404).end()
    }
  }
}
