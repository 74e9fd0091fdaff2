# Not yet run on a device. Afterwards, check that the saved image is 1080×1350 and complete.
appId: app.clerestory.guide
---
- launchApp:
    clearState: true
    permissions:
      all: allow
- runFlow: subflows/start-visit.yaml
- tapOn: Save visit
- scrollUntilVisible:
    element: Create card for .*
- tapOn: Create card for .*
- tapOn: Poster
- tapOn: Save to Photos
- assertVisible: .*[Ss]aved to Photos.*
