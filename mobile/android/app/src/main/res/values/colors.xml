<resources>
    <color name="accent">#FFCC00</color>
</resources>
