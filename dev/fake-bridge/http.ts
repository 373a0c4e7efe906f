export interface FakeRequest {
    method: string
    path: string
    body: string | null
    secure: boolean
    headers?: Record<string, string | string[] | undefined>
    /** The Host header, where a redirect points. */
    host?: string
}

export interface LoggedRequest extends Omit<
    FakeRequest,
    'body' | 'host' | 'headers'
> {
    at: number
    /** Parsed; null where there was none. */
    body: unknown
}

export interface StreamReader {
    onText: (text: string) => void
    signal: AbortSignal
}

export interface FakeReply {
    status: number
    body: string
    headers?: Record<string, string>
    /** Takes the place of the body. Resolves when either side ends the stream. */
    stream?: (reader: StreamReader) => Promise<void>
}

export type FakeAnswer = FakeReply | 'silence' | 'reset'

export function headerOf({ headers = {} }: FakeRequest, name: string): string {
    const found = Object.entries(headers).find(
        ([key]) => key.toLowerCase() === name,
    )
    return String(found?.[1] ?? '')
}

export function jsonReply(content: unknown, status = 200): FakeReply {
    const headers = { 'Content-Type': 'application/json' }
    return { status, body: JSON.stringify(content), headers }
}

export function htmlReply(
    status: number,
    title: string,
    headers: FakeReply['headers'] = {},
): FakeReply {
    const body = `<html><body><h1>${title}</h1></body></html>`
    return {
        status,
        body,
        headers: { 'Content-Type': 'text/html', ...headers },
    }
}
