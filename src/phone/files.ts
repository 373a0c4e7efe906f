import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import type { Files } from '../services/files'

export const files: Files = {
    // The file outlives the call, as the receiving app may read it much later.
    share: async (name, text) => {
        const file = new File(emptyFolder('shared'), name)
        file.create()
        await file.write(text)
        await shareAsync(file.uri, {
            mimeType: 'application/json',
            UTI: 'public.json',
        })
    },
    pick: async () => {
        // Android often labels JSON as binary data, which a filter would grey out.
        const { assets } = await getDocumentAsync({
            type: '*/*',
            copyToCacheDirectory: true,
        })
        const picked = assets?.[0]
        if (!picked) return null

        const copy = new File(picked.uri)
        await copy.move(emptyFolder('picked'))
        return { name: picked.name, size: copy.size, text: () => copy.text() }
    },
}

// Backups hold the home location, so the cache keeps only the latest of each kind.
function emptyFolder(name: string): Directory {
    const folder = new Directory(Paths.cache, name)
    if (folder.exists) folder.delete()
    folder.create()
    return folder
}
