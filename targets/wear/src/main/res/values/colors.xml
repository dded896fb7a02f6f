<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="launcher_background">#F7E6DF</color>
</resources>
