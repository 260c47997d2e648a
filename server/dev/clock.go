package main

import (
	"net/http"
	"sync/atomic"
	"time"

	"github.com/gin-gonic/gin"
)

// manualClock replaces the system clock in the simulation, whose runs must not
// depend on how fast the machine is. It stands still between calls of handleSet.
type manualClock struct{ unixMs atomic.Int64 }

func (m *manualClock) getTime() time.Time { return time.UnixMilli(m.unixMs.Load()) }

// handleSet serves PUT /dev/clock.
func (m *manualClock) handleSet(c *gin.Context) {
	var request struct {
		UnixMs int64 `json:"unixMs" binding:"required"`
	}
	if err := c.ShouldBindJSON(&request); err != nil {
		c.JSON(http.StatusBadRequest, gin.H{"message": err.Error()})
		return
	}
	m.unixMs.Store(request.UnixMs)
	c.Status(http.StatusNoContent)
}
