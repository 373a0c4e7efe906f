export interface PickedFile {
    name: string
    /** In bytes, known without reading the file. */
    size: number
    /** Reads the file as UTF-8. A byte order mark may be left in. */
    text: () => Promise<string>
}

export interface Files {
    /** Offers a JSON file in the share sheet. Also resolves if that is cancelled. */
    share: (name: string, text: string) => Promise<void>
    /** Null means that the picker was cancelled. */
    pick: () => Promise<PickedFile | null>
}
