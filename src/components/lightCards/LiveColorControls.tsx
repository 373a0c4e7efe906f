import { debounce } from 'es-toolkit'
import { useEffect, useState, type ReactElement } from 'react'
import { useAppDispatch, useAppSelector } from '../../context/RuntimeProvider'
import {
    recentColorsFor,
    type RecentColor,
} from '../../domain/lights/recentColors'
import { colorUsed } from '../../store/core/preferences/recentColorsSlice'
import { ColorControls } from '../light/ColorControls'
import type { LiveLights } from '../light/useLiveLights'

/** The colours that a drag only passes through are not remembered. */
const SETTLE_MS = 800

/** The colour controls of a light or a group, with the colours that were chosen last. */
export function LiveColorControls({
    live,
}: Readonly<{ live: LiveLights }>): ReactElement {
    const dispatch = useAppDispatch()
    const recentColors = useAppSelector((state) => state.saved.recentColors)
    const [remember] = useState(() =>
        debounce((color: RecentColor) => dispatch(colorUsed(color)), SETTLE_MS),
    )
    useEffect(
        () => () => {
            remember.flush()
            // Flushing leaves the timer running.
            remember.cancel()
        },
        [remember],
    )

    return (
        <ColorControls
            state={live.state}
            abilities={live.abilities}
            recentColors={recentColorsFor(recentColors, live.abilities)}
            disabled={live.isReadOnly}
            onChange={(color) => {
                live.adjust(color)
                remember(color)
            }}
        />
    )
}
