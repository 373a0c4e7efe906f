import type { ReactElement } from 'react'
import type { Target } from '../../domain/lights/target'
import { AppIconButton } from '../controls/AppIconButton'
import { useSleepTimerDialog } from './useSleepTimerDialog'

export function SleepTimerButton({
    target,
    color,
}: Readonly<{ target: Target; color?: string }>): ReactElement {
    const dialog = useSleepTimerDialog(target)
    return (
        <>
            <AppIconButton
                icon="timer-outline"
                iconColor={color}
                name={dialog.title}
                disabled={!dialog.canOpen}
                onPress={dialog.open}
            />
            {dialog.element}
        </>
    )
}
