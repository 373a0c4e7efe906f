import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import { files } from './files'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

function textsIn(folder: Directory): string[] {
    return folder
        .list()
        .flatMap((entry) =>
            entry instanceof Directory ? textsIn(entry) : [entry.textSync()],
        )
}

// Some of Android's file providers give no size, so this picker gives none.
async function pick(name: string, text: string) {
    const copy = new File(Paths.cache, 'DocumentPicker', `copy-of-${name}`)
    copy.create({ intermediates: true })
    await copy.write(text)
    jest.mocked(getDocumentAsync).mockResolvedValueOnce({
        canceled: false,
        assets: [{ name, uri: copy.uri, lastModified: 0 }],
    })
    return files.pick()
}

beforeEach(() => {
    for (const entry of Paths.cache.list()) entry.delete()
})

it('the share sheet gets a finished JSON file of the given name', async () => {
    const received = jest.fn()
    jest.mocked(shareAsync).mockImplementationOnce((uri, options) => {
        const file = new File(uri)
        received(file.name, file.textSync(), options?.mimeType)
        return Promise.resolve()
    })

    await files.share('backup.json', '"Küche 💡"')

    expect(received).toHaveBeenCalledWith(
        'backup.json',
        '"Küche 💡"',
        'application/json',
    )
})

it('only the latest export stays in the cache', async () => {
    await files.share('monday.json', 'older')
    await files.share('tuesday.json', 'old')
    await files.share('tuesday.json', 'latest')

    expect(textsIn(Paths.cache)).toEqual(['latest'])
})

it('a picked file has its name, its size in bytes and its text', async () => {
    const picked = await pick('backup.json', 'Küche')

    expect(picked).toMatchObject({ name: 'backup.json', size: 6 })
    expect(await picked?.text()).toBe('Küche')
})

it('only the latest picked file stays in the cache', async () => {
    await pick('monday.json', 'old')
    await pick('tuesday.json', 'latest')

    expect(textsIn(Paths.cache)).toEqual(['latest'])
})

it('any type of file can be picked, and only a copy is touched', async () => {
    await pick('backup', '{}')

    expect(getDocumentAsync).toHaveBeenLastCalledWith({
        type: '*/*',
        copyToCacheDirectory: true,
    })
})

it('a cancelled picker gives null', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValueOnce({
        canceled: true,
        assets: null,
    })

    expect(await files.pick()).toBeNull()
})
