import { useLocalSearchParams, useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { StatusNotices } from '../../components/connection/StatusNotices'
import { AppButton } from '../../components/controls/AppButton'
import { AppIconButton } from '../../components/controls/AppIconButton'
import { DeleteButton } from '../../components/controls/DeleteButton'
import { useAsk } from '../../components/controls/Questions'
import { Muted } from '../../components/layout/Muted'
import { GoneScreen } from '../../components/screen/GoneScreen'
import { Screen } from '../../components/screen/Screen'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { AccessoryView } from '../../domain/accessories/accessoryView'
import { useRun } from '../../hooks/useRun'
import { selectIsReadOnly } from '../../store/core/connection/selectors'
import { removeAccessory } from '../../store/features/accessories/manage'
import { deleteAccessorySetup } from '../../store/features/accessories/setups'
import { selectAccessoryView } from '../../store/features/accessories/views'
import { AccessoryDrawing } from './AccessoryDrawing'
import { AccessorySentence } from './AccessorySentence'
import { describeButton } from './describeAccessory'
import { DeviceSection } from './DeviceSection'
import { MotionPause } from './MotionPause'
import { SetupActions } from './SetupActions'
import { SetupSummary } from './SetupSummary'
import { useActivePart, useLiveAccessories } from './useLiveAccessories'

export function AccessoryScreen(): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const { id } = useLocalSearchParams<{ id: string }>()
    const view = useAppSelector((state) => selectAccessoryView(state, id))
    const isReadOnly = useAppSelector(selectIsReadOnly)
    useLiveAccessories()
    if (!view) return <GoneScreen />

    const {
        accessory: { name },
        setup,
        isMissing,
    } = view
    return (
        <Screen
            title={name}
            actions={
                <AppIconButton
                    icon="pencil-outline"
                    name={t('common.rename')}
                    disabled={isReadOnly || isMissing}
                    onPress={() => {
                        router.push({
                            pathname: '/rename-accessory',
                            params: { id },
                        })
                    }}
                />
            }
        >
            <StatusNotices />
            <Portrait view={view} />
            <SetupActions view={view} disabled={isReadOnly} />
            {setup?.kind === 'motion' && view.status?.kind === 'active' && (
                <MotionPause view={view} disabled={isReadOnly} />
            )}
            {setup && view.canEdit && (
                <SetupSummary accessory={view.accessory} setup={setup} />
            )}
            {!isMissing && <DeviceSection view={view} disabled={isReadOnly} />}
            {setup && !view.isBeingDeleted && <DeleteSetupButton view={view} />}
            {!isMissing && (
                <DeleteButton
                    label={t('accessories.remove')}
                    question={{
                        title: t('accessories.removeTitle', { name }),
                        text: t('accessories.removeText'),
                        yes: t('common.remove'),
                    }}
                    deletion={removeAccessory(id)}
                    disabled={isReadOnly}
                />
            )}
        </Screen>
    )
}

function Portrait({ view }: Readonly<{ view: AccessoryView }>): ReactElement {
    const { t } = useTranslation()
    const { accessory, state } = view
    const part = useActivePart(state)

    function caption(): string {
        if (state.seesMotion) return t('accessories.seesMotion')
        if (accessory.buttonCount === 0)
            return t(`accessories.model.${accessory.model}`)
        if (part === null) return t('accessories.tryIt')
        return part === 'dial'
            ? t('accessories.turned')
            : t('accessories.pressed', {
                  button: describeButton(accessory, part, t),
              })
    }

    return (
        <View style={styles.portrait}>
            <AccessoryDrawing
                accessory={accessory}
                size={168}
                highlighted={part}
            />
            <Muted aria-live="polite" style={styles.caption}>
                {caption()}
            </Muted>
            <AccessorySentence isProminent view={view} />
        </View>
    )
}

function DeleteSetupButton({
    view: {
        accessory: { id, name },
        canGiveBack,
    },
}: Readonly<{ view: AccessoryView }>): ReactElement {
    const { t } = useTranslation()
    const ask = useAsk()
    const run = useRun()
    const question = canGiveBack
        ? {
              title: t('accessories.giveBack.title', { name }),
              text: t('accessories.giveBack.text'),
              yes: t('accessories.giveBack.button'),
          }
        : {
              title: t('accessories.clearTitle', { name }),
              text: t('accessories.clearText'),
              yes: t('common.remove'),
              isDestructive: true,
          }

    async function askAndDelete(): Promise<void> {
        if (await ask(question)) await run(deleteAccessorySetup(id))
    }

    return (
        <AppButton
            icon={canGiveBack ? 'undo' : 'eraser'}
            onPress={() => void askAndDelete()}
        >
            {t(
                canGiveBack
                    ? 'accessories.giveBack.button'
                    : 'accessories.clear',
            )}
        </AppButton>
    )
}

const styles = StyleSheet.create({
    portrait: { alignItems: 'center', gap: 8, paddingVertical: 8 },
    caption: { textAlign: 'center' },
})
