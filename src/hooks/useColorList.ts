import { useState } from 'react'

const NONE = -1

interface ColorList<Color> {
    /** Undefined while no colour is chosen. */
    chosen: Color | undefined
    chosenIndex: number
    choose: (index: number) => void
    chooseNone: () => void
    /** Appends a colour, and chooses it. */
    add: (color: Color) => void
    changeChosen: (color: Color) => void
    /** The colour before it is chosen next. */
    removeChosen: () => void
}

/** Edits a list of colours, one chosen colour at a time. */
export function useColorList<Color>(
    colors: Color[],
    onChange: (colors: Color[]) => void,
): ColorList<Color> {
    const [chosenIndex, setChosenIndex] = useState(NONE)
    return {
        chosen: colors[chosenIndex],
        chosenIndex,
        choose: setChosenIndex,
        chooseNone: () => {
            setChosenIndex(NONE)
        },
        add: (color) => {
            onChange([...colors, color])
            setChosenIndex(colors.length)
        },
        changeChosen: (color) => {
            onChange(
                colors.map((old, index) =>
                    index === chosenIndex ? color : old,
                ),
            )
        },
        removeChosen: () => {
            onChange(colors.filter((_, index) => index !== chosenIndex))
            setChosenIndex(Math.max(0, chosenIndex - 1))
        },
    }
}
