import { useState } from 'react'

export interface Disclosure {
    isOpen: boolean
    open: () => void
    close: () => void
}

/** Whether a dialog is shown. */
export function useDisclosure(): Disclosure {
    const [isOpen, setIsOpen] = useState(false)
    return {
        isOpen,
        open: () => {
            setIsOpen(true)
        },
        close: () => {
            setIsOpen(false)
        },
    }
}
