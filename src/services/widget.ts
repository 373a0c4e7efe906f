export interface WidgetButton {
    /** Passed to `press`. It must stay the same across restarts of the app. */
    key: string
    kind: 'preset' | 'allOff' | 'toggle' | 'sleepTimer'
    label: string
    /** A preset's colours, as hex. */
    colors: string[]
}

/** Always a PUT. */
export interface WidgetRequest {
    /** What follows `/api/<credential>`, with its leading slash. */
    path: string
    body: string
    /** How long to wait after this request, before the next. */
    pauseMs: number
}

/** What a tap sends where no JavaScript runs: in the iOS widget. */
export type WidgetPlan =
    | { requests: WidgetRequest[] }
    | {
          /** A GET whose `state.any_on` chooses between the two lists. */
          anyOnPath: string
          whenOn: WidgetRequest[]
          whenOff: WidgetRequest[]
      }

export interface WidgetRoute {
    /** `https://host:port` */
    origin: string
    pin: string
    timeoutMs: number
}

/** It is stored outside the keychain, so it never holds the credential. */
export interface WidgetContent {
    buttons: WidgetButton[]
    /** Why the last tap failed, in the user's language. */
    failure: string | null
    texts: { setUp: string; failed: string }
    /** The key of the credential in the keychain. */
    bridgeId: string | null
    /** For iOS: the pinned routes, in order. With none, a tap opens the app. */
    routes: WidgetRoute[]
    /** For iOS, by button key. A button without one opens the app. */
    plans: Record<string, WidgetPlan>
}

export interface WidgetHandlers {
    content: () => Promise<WidgetContent>
    /** Carries out a tap. If that fails, the next content says why. */
    press: (key: string) => Promise<void>
}

/** The widget on the home screen. */
export interface Widget {
    show: (content: WidgetContent) => Promise<void>
    /** Called synchronously at start, since a tap can start the app with no screen. */
    register: (handlers: WidgetHandlers) => void
}
