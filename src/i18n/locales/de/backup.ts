export const backup = {
    title: 'Sicherung',
    export: 'Exportieren',
    exportHint:
        'Teile eine Sicherungsdatei. Sie enthält den Standort deines Zuhauses.',
    import: 'Importieren',
    importHint: 'Daten dieses Telefons durch eine Sicherung ersetzen',
    chooseTitle: 'Sicherung importieren',
    chooseText:
        'Wähle eine von Evenglow exportierte Datei. Du siehst ihren Inhalt, bevor sich etwas ändert.',
    choose: 'Datei wählen',
    refused: '{{reason}} Es wurde nichts geändert.',
    unreadable: 'Die Datei ließ sich nicht als Text lesen.',
    errorCode: {
        tooLarge: 'Die Datei ist mit über 5 MB zu groß für eine Sicherung.',
        tooMany:
            'Die Datei hat bei {{path}} mehr als {{value}} Einträge. Mehr importiert Evenglow nicht.',
        tooDeep: 'Die Datei ist viel tiefer verschachtelt als jede Sicherung.',
        notJson:
            'Die Datei ist beschädigt oder keine Sicherung: Sie ist kein gültiges JSON in UTF-8.',
        otherApp: 'Die Datei ist keine Evenglow-Sicherung.',
        unknownVersion:
            'Die Datei hat Version {{value}}, die dieses Evenglow nicht kennt.',
        missing: 'Bei {{path}} fehlt ein Wert.',
        wrongType: 'Der Wert {{value}} bei {{path}} hat den falschen Typ.',
        wrongForm:
            'Der Wert {{value}} bei {{path}} hat nicht die erwartete Form.',
        outOfRange:
            'Der Wert {{value}} bei {{path}} liegt außerhalb des erlaubten Bereichs.',
        unknownValue: 'Den Wert {{value}} bei {{path}} kennt Evenglow nicht.',
        nameTooLong: 'Der Name {{value}} bei {{path}} hat mehr als 32 Zeichen.',
        duplicate: 'Der Wert {{value}} bei {{path}} kommt doppelt vor.',
    },
    exportedAt: 'Sie wurde {{day}} um {{time}} exportiert.',
    contents: 'Was ersetzt wird',
    kept: 'Was bleibt',
    omitted: 'Dazu steht nichts in der Datei.',
    part: {
        presets: 'Presets',
        alarms: 'Wecker',
        events: 'Termine',
        accessorySetups: 'Schalter und Sensoren',
        away: 'Abwesenheit',
        exemptLightIds: 'Ausnahmen von „Alles aus“',
        roomOrder: 'Reihenfolge der Räume',
        pinnedTiles: 'Favoriten',
        hiddenTiles: 'Ausgeblendete Kacheln',
        profiles: 'Geofence-Profile',
        home: 'Standort des Zuhauses',
        buttons: 'Widget-Tasten',
    },
    change: {
        replaced: 'Bisher hast du {{current}}, die Datei enthält {{incoming}}.',
        added: 'Bisher hast du keine, die Datei enthält {{incoming}}.',
        removed: 'Bisher hast du {{current}}, die Datei enthält keine.',
    },
    settingChange: {
        replaced: 'Die Einstellung aus der Datei ersetzt deine.',
        added: 'Die Datei legt das zum ersten Mal fest.',
        removed: 'Die Datei legt das nicht fest. Deine Einstellung entfällt.',
    },
    dropped_one:
        '{{count}} Verweis auf eine Lampe, die dieser Bridge fehlt, entfällt.',
    dropped_other:
        '{{count}} Verweise auf Lampen, die dieser Bridge fehlen, entfallen.',
    dangling_one:
        '{{count}} Verweis auf ein Preset oder eine Gruppe außerhalb der Datei entfällt.',
    dangling_other:
        '{{count}} Verweise auf Presets oder Gruppen außerhalb der Datei entfallen.',
    confirm: 'Meine Daten ersetzen',
    writing:
        'Zeitpläne werden auf die Bridge geschrieben: {{written}} von {{total}}',
    doneTitle: 'Sicherung importiert',
    doneText: 'Deine Presets, Zeitpläne und Profile sind übernommen.',
    lights: {
        title: 'Lampen, die dieser Bridge fehlen',
        byNumber:
            'Die Datei beschreibt ihre Lampen nicht. Sie werden deshalb nach ihren Nummern auf der Bridge zugeordnet.',
        sameName:
            'Auf dieser Bridge heißt eine Lampe ebenfalls {{name}}, aber es kann eine andere sein. Soll sie an ihre Stelle treten?',
        sameNameIn:
            'Auf dieser Bridge heißt eine Lampe im Raum {{room}} ebenfalls {{name}}, aber es kann eine andere sein. Soll sie an ihre Stelle treten?',
        yes: 'Verwenden',
        no: 'Nein',
        choose: 'Welche Lampe ersetzt {{name}}?',
        replacedBy: 'Ersetzt durch {{name}}',
        noReplacement: 'Kein Ersatz',
        showAll: 'Alle {{total}} Lampen zeigen',
        kept_one:
            'Die fehlende Lampe bleibt in deinen Presets, Zeitplänen und Gruppen. Sie macht mit, sobald du sie dieser Bridge hinzufügst.',
        kept_other:
            'Die {{count}} fehlenden Lampen bleiben in deinen Presets, Zeitplänen und Gruppen. Jede macht mit, sobald du sie dieser Bridge hinzufügst.',
        drop: 'Ohne sie fortfahren',
        wait: 'Lieber warten',
        awaited_one:
            '{{name}} ist noch nicht auf dieser Bridge. Alles läuft mit den übrigen Lampen.',
        awaited_other:
            '{{count}} deiner Lampen sind noch nicht auf dieser Bridge. Alles läuft mit denen, die schon da sind.',
        review: 'Ansehen',
    },
    groups: {
        create: '{{name}} anlegen',
        use: '{{name}} so verwenden wie auf der Bridge',
        created: 'Die Gruppe wird angelegt.',
        createdLater:
            'Die Gruppe wird angelegt, sobald alle ihre Lampen da sind.',
        plain: 'Sie wird eine einfache Gruppe, weil ihre Lampen in einem anderen Raum sind oder die Bridge zu alt ist.',
        notCreated: 'Die Gruppe wird nicht angelegt.',
        notCreatable: 'Evenglow kann die Gruppe nicht anlegen.',
        lacks: 'Auf der Bridge enthält sie {{names}} nicht.',
        alsoHas: 'Auf der Bridge enthält sie auch {{names}}.',
        used: 'Presets und Zeitpläne folgen der Gruppe auf der Bridge.',
        keepsLights: 'Presets und Zeitpläne behalten ihre Lampen.',
        canFollow:
            'Weicht eine Gruppe ab, behalten deine Presets und Zeitpläne ihre Lampen. Mit dem Schalter lässt du sie der Gruppe auf der Bridge folgen.',
        space_one:
            'Die Bridge hat für alle Apps zusammen noch Platz für {{count}} Gruppe, und hierfür braucht es {{needed}}.',
        space_other:
            'Die Bridge hat für alle Apps zusammen noch Platz für {{count}} Gruppen, und hierfür braucht es {{needed}}.',
        creating: 'Gruppen werden auf der Bridge angelegt\u00a0…',
        failed_one:
            'Die Gruppe {{name}} ließ sich nicht anlegen. Presets und Zeitpläne erreichen ihre Lampen trotzdem.\n{{reason}}',
        failed_other:
            '{{count}} Gruppen ließen sich nicht anlegen, darunter {{name}}. Presets und Zeitpläne erreichen ihre Lampen trotzdem.\n{{reason}}',
        skip: 'Auslassen',
    },
    schedules: {
        switchedOff_one:
            '{{names}} hat keine Lampe mehr und wird ausgeschaltet.',
        switchedOff_other:
            'Diese haben keine Lampe mehr und werden ausgeschaltet: {{names}}.',
        ending_one: '{{names}} läuft gerade und endet, ohne zu schalten.',
        ending_other:
            'Diese Timer laufen gerade und enden, ohne zu schalten: {{names}}',
        waiting_one:
            '{{names}} läuft erst, wenn eine der zugehörigen Lampen da ist.',
        waiting_other:
            'Diese laufen erst, wenn eine ihrer Lampen da ist: {{names}}.',
        giveLocation: 'Der Bridge den Standort deines Zuhauses mitteilen',
        needLocation:
            'Die Abwesenheit und Wecker zur Dämmerung laufen erst, wenn die Bridge einen Standort hat.',
        conflicts_one:
            'Bei {{count}} Zeitplan hat die Bridge nicht deine Fassung. Auf seiner Karte unter „Zeitpläne“ kannst du das ändern.',
        conflicts_other:
            'Bei {{count}} Zeitplänen hat die Bridge nicht deine Fassung. Auf ihren Karten unter „Zeitpläne“ kannst du das ändern.',
    },
    move: {
        title: 'Bridge wechseln',
        text: 'Deine Räume, Presets, Zeitpläne, Profile und Widget-Tasten ziehen auf diese Bridge um.',
        willClear:
            'Wenn die alte Bridge antwortet, werden die Zeitpläne und Szenen von Evenglow dort entfernt.',
        willStay:
            'Die alte Bridge ist nicht erreichbar. Evenglows Zeitpläne und Szenen bleiben deshalb auf ihr.',
        willGiveBack:
            'Auf der alten Bridge geht jedes übernommene Gerät an die App zurück, die es vorher verwendet hat.\n{{names}}',
        willNotGiveBack:
            'Ohne die alte Bridge kann kein übernommenes Gerät an die App zurückgehen, die es dort verwendet hat.\n{{names}}',
        notGivenBack:
            'Nicht jedes Gerät ist an die App zurückgegangen, die es auf der alten Bridge verwendet hat. Kopple die alte Bridge erneut, um es zurückzugeben, oder richte es in jener App neu ein.\n{{names}}',
        confirm: 'Jetzt umziehen',
        doneTitle: 'Bridge gewechselt',
        cleared:
            'Evenglow hat nichts auf der alten Bridge zurückgelassen. Ihre Lampen, ihre Räume und alles von anderen Apps sind noch dort.',
        scenesStayed:
            'Einige verborgene Szenen von Evenglow sind auf der alten Bridge geblieben, ebenso ihre Lampen und Räume.',
        stayed_one:
            '{{names}} ist auf der alten Bridge geblieben und kann dort weiter Lampen schalten. Lass die alte Bridge ausgesteckt oder setze sie zurück.',
        stayed_other:
            'Diese Zeitpläne sind auf der alten Bridge geblieben und können dort weiter Lampen schalten. Lass die alte Bridge ausgesteckt oder setze sie zurück.\n{{names}}',
    },
    again: {
        reading: 'Bridge wird gelesen',
        text: 'Evenglow richtet deine Räume, Presets und Zeitpläne mit den Lampen ein, die die Bridge jetzt hat. Zeitpläne, die dort fehlen oder geändert sind, werden neu geschrieben.',
        confirm: 'Einrichten',
        doneTitle: 'Bridge eingerichtet',
    },
}
