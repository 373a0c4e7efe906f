import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppButton } from '../../components/controls/AppButton'
import { ChoiceDialog } from '../../components/controls/ChoiceDialog'
import { Notice } from '../../components/controls/Notice'
import { useAsk } from '../../components/controls/Questions'
import { groupChoices } from '../../components/form/choices'
import { useAppSelector } from '../../context/RuntimeProvider'
import {
    nextStepFor,
    type AccessoryView,
} from '../../domain/accessories/accessoryView'
import { useBusyRun } from '../../hooks/useRun'
import { selectGroups } from '../../store/core/home/selectors'
import { switchAccessoryOn } from '../../store/features/accessories/manage'
import {
    draftDefaultSetup,
    saveAccessorySetup,
} from '../../store/features/accessories/setups'
import { rewriteItems } from '../../store/sync/syncBridge'

interface Props {
    view: AccessoryView
    disabled: boolean
}

/** The next step for an accessory that does not yet do what the owner wants. */
export function SetupActions({
    view,
    disabled,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const ask = useAsk()
    const [run, isBusy] = useBusyRun()
    const [roomQuestion, setRoomQuestion] = useState<{
        takesOver: boolean
    } | null>(null)
    const groups = useAppSelector(selectGroups)
    const { accessory, setup, otherUser } = view
    const { id, name } = accessory

    async function setUp(groupId: string, takesOver: boolean): Promise<void> {
        const draft = await run(
            draftDefaultSetup(accessory, groupId, (look) =>
                t(`presets.look.${look}`),
            ),
        )
        if (draft) await run(saveAccessorySetup(draft.value, { takesOver }))
    }

    async function takeOver(): Promise<void> {
        const isFromPhone = otherUser === 'otherPhone'
        const isAgreed = await ask({
            title: t('accessories.takeOver.title', { name }),
            text: t(
                `accessories.takeOver.${isFromPhone ? 'fromPhone' : 'text'}`,
            ),
            yes: t('accessories.takeOver.button'),
        })
        if (!isAgreed) return
        if (setup && view.canEdit)
            await run(saveAccessorySetup(setup, { takesOver: true }))
        else setRoomQuestion({ takesOver: !isFromPhone })
    }

    const button = (
        label: string,
        act: () => unknown,
        mode: 'contained' | 'text' = 'contained',
    ): ReactElement => (
        <AppButton
            mode={mode}
            disabled={disabled}
            loading={isBusy}
            onPress={act}
        >
            {label}
        </AppButton>
    )
    const retry = (): unknown => run(rewriteItems([id]))

    function renderStep(): ReactElement | null {
        switch (nextStepFor(view)) {
            case 'switchOn':
                return button(t('accessories.switchOn'), () =>
                    run(switchAccessoryOn(id)),
                )
            case 'release':
                return (
                    <Notice
                        text={t(
                            `accessories.takeOver.${otherUser === 'officialApp' ? 'releaseOfficial' : 'releaseOther'}`,
                        )}
                    />
                )
            case 'takeOver':
                return button(t('accessories.takeOver.button'), takeOver)
            case 'chooseRoom':
                return button(t('accessories.chooseRoom'), () => {
                    setRoomQuestion({ takesOver: false })
                })
            case 'takeBack':
                return button(t('common.takeBack'), retry)
            case 'retry':
                return button(t('common.retry'), retry)
            case 'retryOrKeep':
                return (
                    <>
                        {button(t('common.retry'), retry)}
                        {setup &&
                            button(
                                t('accessories.keep'),
                                () => run(saveAccessorySetup(setup)),
                                'text',
                            )}
                    </>
                )
            default:
                return null
        }
    }

    return (
        <>
            {renderStep()}
            {roomQuestion && (
                <ChoiceDialog
                    title={t('accessories.chooseRoom')}
                    choices={groupChoices(groups)}
                    onChoose={(groupId) =>
                        void setUp(groupId, roomQuestion.takesOver)
                    }
                    onDismiss={() => {
                        setRoomQuestion(null)
                    }}
                />
            )}
        </>
    )
}
