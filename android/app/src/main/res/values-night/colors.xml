<resources>
    <color name="accent">#8099FF</color>
    <color name="page">#060B1C</color>
</resources>
