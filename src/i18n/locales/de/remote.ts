export const remote = {
    title: 'Fernzugriff',
    intro: 'Erreiche deine Lampen von überall, über deinen eigenen Router.',
    host: 'Öffentlicher Host oder IP',
    test: 'Testen',
    testHint:
        'Ein Test aus dem eigenen WLAN kann täuschen: Viele Router behandeln ihn anders. Teste mit ausgeschaltetem WLAN. Zum Beenden des Fernzugriffs leere das Feld und speichere.',
    verdict: {
        working:
            'Funktioniert: Deine Bridge antwortet verschlüsselt. Speichere, um sie so zu nutzen.',
        plainOnly:
            'Deine Bridge antwortet, aber nur unverschlüsselt. Leite möglichst Port 443 weiter oder speichere, um sie so zu nutzen.',
        needsPin:
            'Deine Bridge antwortet, wurde aber unverschlüsselt gekoppelt. Kopple sie zuerst zu Hause neu.',
        privateAddress:
            'Diese Adresse funktioniert nur in deinem Heimnetz. Gib die öffentliche Adresse deines Routers oder seinen Namen im dynamischen DNS ein.',
        newCertificate:
            'Was dort antwortet, hat die Kennung deiner Bridge, aber ein neues Zertifikat, etwa nach einem Update. Kopple zu Hause neu und teste dann noch einmal.',
        busy: 'Dort antwortet etwas, ist aber gerade ausgelastet. Teste gleich noch einmal.',
        otherBridge:
            'Dort antwortet eine andere Bridge, nicht deine. Prüfe die Adresse.',
        notABridge:
            'Dort antwortet etwas, aber nicht als Bridge: vielleicht dein Router oder eine Bridge, die Port 80 ablehnt. Prüfe die Weiterleitung.',
        noAnswer: 'Keine Antwort. Prüfe die Adresse und die Weiterleitung.',
    },
    failedTitle: 'Adresse trotzdem speichern?',
    failedYes: 'Trotzdem speichern',
    plainTitle: 'Unverschlüsselt verwenden?',
    plainText:
        'Über Port 80 wird der Schlüssel zu deiner Bridge im Klartext übertragen. Wer mitliest, etwa in einem öffentlichen WLAN, kann deine Lampen steuern.',
    plainYes: 'Trotzdem verwenden',
    needsConsent:
        'Diese Adresse wird noch nicht genutzt: Deine Bridge ist unverschlüsselt gekoppelt. Speichere, um darüber zu entscheiden.',
    plainInUse:
        'Du nutzt diese Adresse unverschlüsselt. Sobald Port 443 weitergeleitet ist, teste und speichere erneut.',
}

export const guide = {
    title: 'Hilfe zum Fernzugriff',
    summary: 'Den Router in vier Schritten einrichten',
    step: {
        findBridge: {
            title: 'Adresse der Bridge finden',
            text: 'In deinem Heimnetz hat deine Bridge die Adresse {{host}}.',
        },
        forward: {
            title: 'Port {{port}} weiterleiten',
            text: 'Suche in den Einstellungen deines Routers nach „Portfreigabe“. Leite TCP-Port {{port}} an {{host}}, Port {{port}}, weiter.',
        },
        findPublic: {
            title: 'Öffentliche Adresse finden',
            text: 'Die Statusseite deines Routers zeigt sie als „WAN“- oder „Internet“-IPv4-Adresse.',
        },
        enter: {
            title: 'In Evenglow eintragen',
            text: 'Trage sie unter „Fernzugriff“ ein, teste ohne WLAN und speichere. Hast du außen einen anderen Port gewählt, hänge ihn mit Doppelpunkt an.',
        },
    },
    warning:
        'Eine Portweiterleitung öffnet deine Bridge zum ganzen Internet. Jeder kann sie sehen und Fehler in ihrer Software ausnutzen. Halte sie aktuell und entferne die Weiterleitung, wenn du sie nicht mehr brauchst.',
    help: 'Gut zu wissen',
    topic: {
        fixedAddress: {
            title: 'Feste Adresse für die Bridge',
            text: 'Die Weiterleitung bricht ab, wenn der Router der Bridge eine andere Adresse gibt. Reserviere ihre Adresse in den DHCP-Einstellungen.',
        },
        dynamicDns: {
            title: 'Wenn die öffentliche Adresse wechselt',
            text: 'Das tun die meisten ab und zu. Schalte im Router dynamisches DNS ein und trage diesen Hostnamen ein.',
        },
        noForwarding: {
            title: 'Wenn dein Anbieter keine Weiterleitung erlaubt',
            text: 'Mit CGNAT oder DS-Lite teilst du dir eine Adresse mit anderen. Frage nach einer öffentlichen IPv4-Adresse oder nutze ein VPN nach Hause: Darüber funktioniert Evenglow ohne Einrichtung.',
        },
        port80: {
            title: 'Port 443 oder Port 80?',
            text: 'Port 443 ist verschlüsselt. Port 80 ist es nicht, und nur ältere Bridges bieten ihn an. Evenglow nutzt ihn nur mit deiner Zustimmung.',
        },
    },
}
