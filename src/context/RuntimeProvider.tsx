import { createContext, use, type ReactElement, type ReactNode } from 'react'
import { I18nextProvider } from 'react-i18next'
import { Provider, useDispatch, useSelector } from 'react-redux'
import type { Services } from '../services/services'
import type { AppDispatch, RootState } from '../store/types'
import type { Runtime } from './runtime'

const ServicesContext = createContext<Services | null>(null)

interface Props {
    runtime: Runtime
    children: ReactNode
}

export function RuntimeProvider({
    runtime,
    children,
}: Readonly<Props>): ReactElement {
    return (
        <ServicesContext value={runtime.services}>
            <Provider store={runtime.store}>
                <I18nextProvider i18n={runtime.i18n}>
                    {children}
                </I18nextProvider>
            </Provider>
        </ServicesContext>
    )
}

export function useServices(): Services {
    const services = use(ServicesContext)
    if (services === null)
        throw new Error('useServices needs a RuntimeProvider')
    return services
}

export const useAppSelector = useSelector.withTypes<RootState>()

export const useAppDispatch = useDispatch.withTypes<AppDispatch>()
