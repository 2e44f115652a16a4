<resources>
    <color name="navy">#002682</color>
    <color name="accent">#4A6CFF</color>
    <color name="page">#FFFFFF</color>
</resources>
