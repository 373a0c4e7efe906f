import { isPlainObject, mapValues, omit } from 'es-toolkit'
import type { FakeBridge } from '../fake-bridge/fakeBridge'
import type { ById } from '../fake-bridge/wire'

/** A reply that is well formed, but not true. */
export interface OddReply {
    path: RegExp
    edit: (reply: ById<object>) => object
}

const empty = (): object => ({})

const eachWith =
    (fields: object): OddReply['edit'] =>
    (list) =>
        mapValues(list, (entry) => ({ ...entry, ...fields }))

export const ODD_REPLIES: OddReply[] = [
    { path: /\/groups$/, edit: empty },
    { path: /\/groups$/, edit: eachWith({ lights: [] }) },
    { path: /\/lights$/, edit: empty },
    { path: /\/lights$/, edit: (lights) => omit(lights, ['1', '4', '9']) },
    {
        path: /\/lights$/,
        edit: eachWith({ uniqueid: '00:00:00:00:00:00:00:00-00' }),
    },
    { path: /\/(schedules|scenes)$/, edit: empty },
    { path: /\/(rules|sensors|capabilities)$/, edit: empty },
    {
        path: /\/config$/,
        edit: (config) => ({
            ...config,
            UTC: '2036-02-07T06:28:16',
            localtime: '2036-02-07T07:28:16',
        }),
    },
]

/** Gives a function that ends it. */
export function startOddReply(
    bridge: FakeBridge,
    { path, edit }: OddReply,
): () => void {
    return bridge.distort((request, reply) =>
        path.test(request.path) && isPlainObject(reply) ? edit(reply) : reply,
    )
}
