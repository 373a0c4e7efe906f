import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { AccessoryView } from '../../domain/accessories/accessoryView'
import { canDimRoom, type AccessorySetup } from '../../domain/accessories/setup'
import { findGroup } from '../../domain/lights/home'
import { needsAttention } from '../../domain/sync/syncRecord'
import { wallTimeAt } from '../../domain/time/wallTime'
import { useFormats } from '../../hooks/useFormats'
import { selectZone } from '../../store/core/bridgeResources/calendar'
import { selectLayout } from '../../store/core/home/selectors'

/** What an accessory does, or why it does not. */
export function AccessorySentence({
    view,
    isProminent = false,
}: Readonly<{ view: AccessoryView; isProminent?: boolean }>): ReactElement {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const formats = useFormats()
    const zone = useAppSelector(selectZone)
    const layout = useAppSelector(selectLayout)
    const { accessory, state, setup, status, otherUser } = view

    function describeActive(active: AccessorySetup): string {
        const room = findGroup(layout, active.groupId)?.name ?? ''
        if (otherUser) return t('accessories.does.shared')
        if (view.dialErrorCode)
            return t('accessories.does.withoutDial', {
                reason: t(`errorCode.${view.dialErrorCode}`),
            })
        if (state.pausedUntil !== null)
            return t('accessories.does.paused', {
                time: formats.time(wallTimeAt(state.pausedUntil, zone).time),
            })
        if (active.kind === 'motion')
            return t(
                `accessories.does.${active.darkLevel === null ? 'lights' : 'lightsInDark'}`,
                { room },
            )
        return t(
            `accessories.does.${canDimRoom(accessory, active) ? 'dims' : 'switches'}`,
            { room },
        )
    }

    function describe(): string {
        if (view.isMissing) return t('errorCode.noAccessory')
        if (state.isSwitchedOff) return t('accessories.does.switchedOff')
        if (!setup || !status)
            return t(
                `accessories.does.${otherUser ?? (view.canSetUp ? 'nothing' : 'unsupported')}`,
            )
        switch (status.kind) {
            case 'active':
                return describeActive(setup)
            case 'failed':
                return t(
                    `accessories.does.${view.isBeingDeleted ? 'deleteFailed' : 'failed'}`,
                    { reason: t(`errorCode.${status.errorCode}`) },
                )
            case 'saving':
            case 'deleting':
            case 'missing':
            case 'changed':
            case 'otherPhone':
                return t(`accessories.does.${status.kind}`)
            default:
                return t('accessories.does.nothing')
        }
    }

    return (
        <Text
            variant={isProminent ? 'titleMedium' : 'bodyMedium'}
            style={[
                isProminent && styles.centred,
                status && needsAttention(status) && { color: colors.error },
            ]}
        >
            {describe()}
        </Text>
    )
}

const styles = StyleSheet.create({ centred: { textAlign: 'center' } })
