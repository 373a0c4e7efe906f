/** Holds the credential of each bridge, by bridge id. */
export interface Secrets {
    /** Null means that none is stored. A rejection does not: the keychain may only be locked. */
    read: (bridgeId: string) => Promise<string | null>
    write: (bridgeId: string, credential: string) => Promise<void>
    remove: (bridgeId: string) => Promise<void>
}
