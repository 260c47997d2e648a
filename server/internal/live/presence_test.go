package live_test

import (
	"context"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clausemark/server/internal/store"
)

// connectObserver returns a client that has the cluster's audit open, on no question.
func (i *instance) connectObserver() *client {
	observer := i.connectClient()
	observer.sendMessage(map[string]string{"type": "presence", "auditId": i.auditID})
	return observer
}

func TestPresenceCrossesInstances(t *testing.T) {
	cluster := newCluster(t)
	first, second := cluster.startInstance().connectClient(), cluster.startInstance().connectClient()

	firstViewer, secondViewer := first.openQuestion(cluster.auditID), second.openQuestion(cluster.auditID)

	first.expectViewers(secondViewer)
	second.expectViewers(firstViewer)
}

func TestPresenceFollowsViewerToNextQuestion(t *testing.T) {
	instance := newCluster(t).startInstance()
	observer, colleague := instance.connectObserver(), instance.connectClient()
	observer.expectViewers(colleague.openQuestion(instance.auditID))

	observer.expectViewers(colleague.openQuestion(instance.auditID))
}

func TestPresenceEnds(t *testing.T) {
	for name, leaveAudit := range map[string]func(*instance, *client){
		"question closed": func(_ *instance, c *client) { c.sendMessage(map[string]string{"type": "presence"}) },
		"other audit":     func(_ *instance, c *client) { c.openQuestion(uuid.NewString()) },
		"disconnect":      func(_ *instance, c *client) { c.socket.Close() },
		"shutdown":        func(i *instance, _ *client) { i.hub.Close() },
		"access lost": func(i *instance, c *client) {
			i.authorizer.unassignedUsers.Store(c.userID, true)
			i.sendNotification(store.AccessChannel, c.userID)
		},
	} {
		t.Run(name, func(t *testing.T) {
			cluster := newCluster(t)
			observer, remoteInstance := cluster.startInstance().connectObserver(), cluster.startInstance()
			colleague := remoteInstance.connectClient()
			observer.expectViewers(colleague.openQuestion(cluster.auditID))

			leaveAudit(remoteInstance, colleague)

			observer.expectViewers()
		})
	}
}

func TestPresenceOmitsUnrelatedClients(t *testing.T) {
	instance := newCluster(t).startInstance()
	observer := instance.connectObserver()
	unassigned := instance.connectClient()
	instance.authorizer.unassignedUsers.Store(unassigned.userID, true)

	unassigned.openQuestion(instance.auditID)
	instance.connectClient().openQuestion(uuid.NewString())
	instance.connectUser(uuid.NewString(), uuid.NewString()).openQuestion(instance.auditID)
	instance.connectUser(observer.userID, instance.companyID).openQuestion(instance.auditID)

	observer.expectViewers(instance.connectClient().openQuestion(instance.auditID))
}

func TestUnassignedUserStopsSeeingViewers(t *testing.T) {
	instance := newCluster(t).startInstance()
	observer, colleague := instance.connectObserver(), instance.connectClient()
	observer.expectViewers(colleague.openQuestion(instance.auditID))

	instance.authorizer.unassignedUsers.Store(observer.userID, true)
	colleague.openQuestion(instance.auditID)

	observer.expectViewers()
}

func TestNewInstanceLearnsExistingPresence(t *testing.T) {
	cluster := newCluster(t)
	firstInstance := cluster.startInstance()
	viewer := firstInstance.connectClient().openQuestion(cluster.auditID)
	firstInstance.connectObserver().expectViewers(viewer)

	cluster.startInstance().connectObserver().expectViewers(viewer)
}

func TestHeartbeatRepeatsPresence(t *testing.T) {
	cluster := newCluster(t)
	cluster.timing.Heartbeat = 50 * time.Millisecond
	ctx, cancel := context.WithTimeout(t.Context(), waitTimeout)
	defer cancel()
	listener, err := cluster.store.OpenConnection(ctx)
	require.NoError(t, err)
	defer listener.Close(ctx)
	_, err = listener.Exec(ctx, "LISTEN "+presenceChannel)
	require.NoError(t, err)

	viewer := cluster.startInstance().connectClient().openQuestion(cluster.auditID)

	for announcementCount := 0; announcementCount < 5; {
		notification, err := listener.WaitForNotification(ctx)
		require.NoError(t, err)
		announcementCount += strings.Count(notification.Payload, viewer.QuestionID)
	}
}

func TestInvalidAnnouncementIsIgnored(t *testing.T) {
	instance := newCluster(t).startInstance()
	client := instance.connectClient()

	instance.sendNotification(presenceChannel, "{")
	instance.announceChange()

	assert.EqualValues(t, "changed", client.readMessage().Type)
}
