<resources>
    <color name="background">#0D1424</color>
    <color name="accent">#4CC9FF</color>
</resources>
